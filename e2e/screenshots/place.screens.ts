import { test } from './capture';

test('place', async ({ phone, capture }) => {
    await capture('map');
    await phone.page.mouse.click(157, 395);
    await phone.launch();
    await capture('sheet');
});
