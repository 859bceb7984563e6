import { screen } from '@testing-library/react-native';
import { pass, press, showScreen } from './broadcasting';

const page = (titles, next = null) => ({
  next,
  entries: titles.map((title) => {
    return { id: title, at: '2027-01-07T05:00:00Z', action: 'play', result: 'ok', facts: { title } };
  }),
});
const shownTitles = () => screen.getAllByText(/^Sermon/).map(({ props }) => props.children);

test('a new entry appears while older pages are open, and none goes missing between them', async () => {
  const { server } = await showScreen('ActivityLog', {
    replies: { log: page(['Sermon 3', 'Sermon 2'], '2'), 'log?cursor=2': page(['Sermon 1']) },
  });
  await press('Show older entries');
  Object.assign(server.replies, {
    log: page(['Sermon 4', 'Sermon 3'], '3'),
    'log?cursor=3': page(['Sermon 2', 'Sermon 1']),
  });
  await pass(6_000);
  expect(shownTitles()).toEqual(['Sermon 4', 'Sermon 3', 'Sermon 2', 'Sermon 1']);
});
