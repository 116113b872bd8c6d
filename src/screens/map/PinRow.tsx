import type { Pin } from '@carnation/contract';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ListRow';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { PinSymbol } from './PinSymbol';
import { useDescribePin } from './useDescribePin';

export function PinRow({ pin, timeZone }: { pin: Pin; timeZone: string }): ReactElement {
  const navigation = useAppNavigation();
  const describePin = useDescribePin(timeZone);
  const openItem = {
    member: () => navigation.navigate('MemberProfile', { memberId: pin.id }),
    group: () => navigation.navigate('GroupDetail', { groupId: pin.id }),
    post: () => navigation.navigate('PostDetail', { postId: pin.id }),
    event: () => navigation.navigate('EventDetail', { eventId: pin.id }),
  }[pin.type];
  return (
    <ListRow
      {...describePin(pin)}
      numberOfLines={2}
      leading={<PinSymbol pin={pin} />}
      hasChevron
      onPress={openItem}
    />
  );
}
