import { createContext, useContext } from 'react';
import { colorSchemes, type Colors } from './colors';

export type Scheme = keyof typeof colorSchemes;

export const SchemeContext = createContext<Scheme>('light');

export const useScheme = (): Scheme => useContext(SchemeContext);

/** For SVG and native props, which take no class names. */
export const useColors = (): Colors => colorSchemes[useScheme()];
