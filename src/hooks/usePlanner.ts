import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Services } from '../services/types';
import type { PlannerActions, PlannerStore } from '../store/createPlannerStore';
import type { PlannerState } from '../store/plannerState';

export const PlannerContext = createContext<PlannerStore | null>(null);

export function usePlannerStore(): PlannerStore {
  const store = useContext(PlannerContext);
  if (!store) throw new Error('usePlannerStore must be called inside a PlannerContext provider');
  return store;
}

/** Wrap a selector that returns a new array or object in useShallow. */
export function usePlanner<Selection>(selector: (state: PlannerState) => Selection): Selection {
  return useStore(usePlannerStore(), selector);
}

export function useActions(): PlannerActions {
  return usePlannerStore().actions;
}

export function useServices(): Services {
  return usePlannerStore().services;
}
