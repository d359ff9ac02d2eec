import { extractCode } from './signInCode';

test.each([
    ['12', '12'],
    ['123 456', '123456'],
    ['1234567', '123456'],
    ['Within 10 minutes: your code is 004217', '004217'],
])('the code in %p is %p', (text, expectedCode) => {
    expect(extractCode(text)).toBe(expectedCode);
});
