import { useRoute, type RouteProp } from '@react-navigation/native';

type ParamList = {
  [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name];
};

/** Returns the current route's parameters: `useRouteParams<'Person'>().personId`. */
export function useRouteParams<Name extends keyof ParamList>(): ParamList[Name] {
  return useRoute<RouteProp<ParamList, Name>>().params as ParamList[Name];
}
