import { useStore } from 'zustand';
import { useServices } from '../../contexts/services';
import { deskOf } from '../../services/drafts/deskOf';
import type { ShelfState } from '../../services/drafts/shelf';

export const useDesk = () => deskOf(useServices());

export const useShelf = <Part>(select: (state: ShelfState) => Part): Part => useStore(useDesk().store, select);
