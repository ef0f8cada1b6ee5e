import { ServicesContext, type Services } from '@/lib/services/services';

import { useRequiredContext } from './use-required-context';

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'App');
}
