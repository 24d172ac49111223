import type {ApiClient} from '@zuckerl/contracts';
import type {Auth} from 'firebase/auth';
import {createContext, use} from 'react';

interface Services {
  api: ApiClient;
  auth: Auth;
}

export const ServicesContext = createContext<Services | null>(null);

function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesContext provider');
  }
  return services;
}

export function useApi(): ApiClient {
  return useServices().api;
}

export function useFirebaseAuth(): Auth {
  return useServices().auth;
}
