import { ADMIN_TOKEN } from '../../backend/test/support/scratchState';
import { newUser } from '../../backend/test/support/users';
import { expect } from './test';

export const button = (within, name) => within.getByRole('button', { name, exact: true });

export const largestComplex = async (server) =>
  (await server.get('/properties', { type: 'apartment', sort: 'households' })).body.items[0];

export async function signInAtPrompt(page, { email, password }) {
  const prompt = page.getByRole('dialog');
  await prompt.getByLabel('Email').fill(email);
  await prompt.getByLabel('Password').fill(password);
  await button(prompt, 'Sign in').click();
  await expect(prompt).toBeHidden();
}

/** Signs the app in to a new account, and gives an API client for the same one. */
export async function signedInUser(page, server) {
  const user = await newUser(server);
  await page.goto(`${server.url}/account`);
  await button(page, 'Sign in').click();
  await signInAtPrompt(page, user.credentials);
  return user;
}

/** The page itself still loads, as an installed app would, while the server cannot be reached. */
export const cutOffServer = (page) => page.route('**/api/v1/**', (route) => route.abort());

export async function openConsole(page, server, hash = '') {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto(`${server.url}/console${hash}`);
  await page.getByLabel('Operator token').fill(ADMIN_TOKEN);
  await button(page, 'Sign in').click();
  await expect(button(page, 'Sign out')).toBeVisible();
}

export async function chooseInConsole(page, picker, name) {
  const section = page.getByRole('region', { name: picker });
  await section.getByLabel('Name or address').fill(name);
  await button(section, 'Search').click();
  await button(section, 'Choose').first().click();
}
