import {useSelector} from 'react-redux';
import {
  selectStorageFaults,
  type StorageFault,
} from '@/shared/storage/storageFaultSlice';
import {tasksStorageFormat} from '../reducers/tasksSlice';

export function useTaskStorageFault(): StorageFault | undefined {
  return useSelector(selectStorageFaults)[tasksStorageFormat.key];
}
