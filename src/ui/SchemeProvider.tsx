import { createContext, useContext, type PropsWithChildren } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { SCHEMES, type Scheme } from './tokens';

const SchemeContext = createContext<Scheme>(SCHEMES.light);

/** Follows the system's light or dark setting. */
export function SchemeProvider({ children }: PropsWithChildren) {
  const isDark = useColorScheme() === 'dark';
  return (
    <SchemeContext value={isDark ? SCHEMES.dark : SCHEMES.light}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </SchemeContext>
  );
}

export function useScheme(): Scheme {
  return useContext(SchemeContext);
}
