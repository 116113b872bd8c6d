import { useLayoutEffect } from 'react';
import { Screen } from '@/components/Screen';
import { renderWithProviders } from '../../dev/testing/renderWithProviders';
import { DeferredContent } from './DeferredContent';

test.each([
  { isInitialRoute: false, expectedEvents: ['header committed', 'content rendered'] },
  { isInitialRoute: true, expectedEvents: ['content rendered', 'header committed'] },
])('isInitialRoute $isInitialRoute: $expectedEvents', ({ isInitialRoute, expectedEvents }) => {
  const events = [];
  function Header() {
    useLayoutEffect(() => {
      events.push('header committed');
    }, []);
    return null;
  }
  function Content() {
    events.push('content rendered');
    return null;
  }

  renderWithProviders(
    <DeferredContent isInitialRoute={isInitialRoute}>
      <Screen header={<Header />}>
        <Content />
      </Screen>
    </DeferredContent>,
  );

  expect(events).toEqual(expectedEvents);
});
