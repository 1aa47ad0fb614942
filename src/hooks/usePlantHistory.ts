import { useCallback } from 'react';
import type { PlantHistory } from '../domain/types/history';
import { useActions, usePlanner } from './usePlanner';
import { type Request, useRequest } from './useRequest';

/** Reads at most limit rows of each list, and reads again after each write to the history. */
export function usePlantHistory(plantId: string, limit?: number): Request<PlantHistory> {
  const { readHistory } = useActions();
  const historyVersion = usePlanner((state) => state.historyVersion);
  const sendRequest = useCallback(() => readHistory(plantId, limit), [readHistory, plantId, limit]);
  return useRequest(sendRequest, historyVersion);
}
