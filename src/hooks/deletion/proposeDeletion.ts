import { selectLockHolder } from '../fileIndex/lock';
import { selectIndex } from '../fileIndex/useIndex';
import type { AppThunk } from '../store/createStore';
import { deletionProposed } from './deletionSlice';
import { planDeletion, type PlanItem, type Proposal } from './rules/DeletionPlan';

/** Opens the confirm sheet, unless files are being read or their access has gone. Returns whether it did. */
export function proposeDeletion<Item extends PlanItem>(
  proposal: Proposal<Item>,
): AppThunk<boolean> {
  return (dispatch, getState) => {
    const index = selectIndex(getState());
    if (!index || selectLockHolder(getState()) || proposal.items.length === 0) return false;
    dispatch(deletionProposed(planDeletion(index, proposal)));
    return true;
  };
}
