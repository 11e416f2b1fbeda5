import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a stable function that opens a job's detail screen. */
export function useOpenJob(): (job: { id: string }) => void {
  const navigation = useNavigation();
  return useCallback((job) => navigation.navigate('JobDetail', { jobId: job.id }), [navigation]);
}
