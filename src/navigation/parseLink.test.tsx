import { parseLink } from './parseLink';

test.each([
  ['carnation://members/a-1', { name: 'MemberProfile', params: { memberId: 'a-1' } }],
  ['CARNATION://posts/7/?postId=8#top', { name: 'PostDetail', params: { postId: '7' } }],
  ['carnation://members', { name: 'Tabs', params: { screen: 'Members' } }],
  ['carnation://rights', { name: 'Rights' }],
])('parses %s', (url, expectedTarget) => {
  expect(parseLink(url)).toMatchObject(expectedTarget);
});

test.each([
  'https://example.com/members/1',
  'carnation://',
  'carnation://unknown',
  'carnation://members/..',
  'carnation://members/%E0%A4%A',
])('ignores %s', url => {
  expect(parseLink(url)).toBeNull();
});
