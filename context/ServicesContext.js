import { createContext, use } from 'react';

/** The entry point provides `apiUrl` and the members of `phoneServices`, or replacements. */
export const ServicesContext = createContext(null);

export const useServices = () => use(ServicesContext);
