import type { Phone } from './phone';

export async function submitSearch(phone: Phone, text: string) {
    await phone.navigate('Home', { screen: 'Search' });
    const field = phone.page.getByRole('searchbox');
    await field.fill(text);
    await field.press('Enter');
}

export function getResults(phone: Phone) {
    return phone.page.getByTestId('search-result').getByRole('button');
}
