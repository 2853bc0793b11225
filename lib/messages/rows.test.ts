import { conversationRows } from './rows';

test('messages group by local day and by turn, with unsent ones last', () => {
  const messages = [
    ['ben', '2027-01-06T23:50'],
    ['ben', '2027-01-06T23:58'],
    ['ben', '2027-01-06T23:59'],
    ['ben', '2027-01-07T00:01'],
    ['me', '2027-01-07T00:02'],
  ].map(([senderId, time]) => ({ id: time, senderId, createdAt: Date.parse(time) }));

  expect(conversationRows({ messages, senders: [] }, [{ id: 'draft' }])).toMatchObject([
    { startsDay: true, startsTurn: true, endsTurn: true },
    { startsDay: false, startsTurn: true, endsTurn: false },
    { startsDay: false, startsTurn: false, endsTurn: true },
    { startsDay: true, startsTurn: true, endsTurn: true },
    { startsDay: false, startsTurn: true, endsTurn: true },
    { kind: 'unsent', id: 'draft' },
  ]);
});
