import { sendRequest } from '../client';

export const checkHealth = (timeout) => sendRequest('GET', '/health', { timeout });
