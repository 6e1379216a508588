import { suggestHandle } from '../../../src/utils/suggestHandle';

test.each([
    [' Maya  Chen ', 'maya_chen'],
    ["Zoë O'Brien-Núñez", 'zoe_obrien_nunez'],
    ['Đặng Việt 🎾', 'dang_viet'],
    ['Søren Weiß', 'soren_weiss'],
    ['a'.repeat(40), 'a'.repeat(30)],
    ['Al', ''],
    ['山田 太郎', ''],
])('%j suggests %j', (name, handle) => {
    expect(suggestHandle(name)).toBe(handle);
});
