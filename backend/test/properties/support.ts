import { expect } from 'vitest';

export async function load(server, ...files) {
  for (const file of files) {
    const { status, body } = await server.upload(file);
    expect({ status, body }).toMatchObject({ status: 200, body: { rejected: 0 } });
  }
}

export const search = async (server, query) => (await server.get('/properties', query)).body;

export const namesFound = async (server, query) =>
  (await search(server, query)).items.map(({ name }) => name);

export async function detailOf(server, query) {
  const [{ id }] = (await search(server, query)).items;
  return (await server.get(`/properties/${id}`)).body;
}
