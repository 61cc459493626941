import { z } from 'zod';
import { API_URL_KEY } from './localStorageKeys';

export const API_URL = z
  .url(`Neither localStorage["${API_URL_KEY}"] nor EXPO_PUBLIC_API_URL holds a URL`)
  .parse(localStorage.getItem(API_URL_KEY) ?? process.env.EXPO_PUBLIC_API_URL);
