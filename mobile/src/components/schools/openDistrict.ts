import { router } from 'expo-router';

export const openDistrict = (id: string): void => router.push({ pathname: '/schools/[id]', params: { id } });
