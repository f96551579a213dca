import { createPage } from '@/testing/fakeApi';
import { buildBed, buildRoom } from '@/testing/fixtures/rooms';
import { renderApp } from '@/testing/renderApp';
import { pressButton } from '@/testing/userActions';

it('shares the vacant beds grouped by sharing and rent', async () => {
  const rooms = [
    buildRoom(),
    buildRoom({ id: 'room-2', number: '102' }),
    buildRoom({
      id: 'room-3',
      number: '103',
      sharing: 1,
      beds: [buildBed({ monthlyRent: '13500.00' })],
    }),
  ];
  const { services } = await renderApp({
    path: '/operations/rooms',
    routes: { 'GET /rooms': createPage(rooms) },
  });
  await pressButton('Share vacant beds');
  await pressButton('Share');

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining(
      '• Single room: 1 bed at ₹13,500 a month\n• 2-sharing: 2 beds at ₹9,000 a month',
    ),
  );
});
