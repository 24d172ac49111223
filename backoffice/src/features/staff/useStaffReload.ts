import {useQueryClient} from '@tanstack/react-query';

export const STAFF_QUERY_KEY = ['listStaff'];

/** Returns a function that reloads the list. Call it after a failure too: the role may have been saved. */
export function useStaffReload(): () => void {
  const queryClient = useQueryClient();
  return () => void queryClient.invalidateQueries({queryKey: STAFF_QUERY_KEY});
}
