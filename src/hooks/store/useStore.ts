import { useDispatch, useSelector } from 'react-redux';
import type { AppDispatch, RootState } from '../app/RootState';
import type { Services } from './Services';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export function useServices(): Services {
  return useAppDispatch()((_dispatch, _getState, { services }) => services);
}
