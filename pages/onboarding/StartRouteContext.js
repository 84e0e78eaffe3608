import {createContext} from 'react';

/** Carries `setStartRouteName(name)`: the page to open above Today once onboarding is saved. */
export const StartRouteContext = createContext(null);
