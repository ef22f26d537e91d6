import { createAction } from '@reduxjs/toolkit';

/** A card's chips have set what "old" means for it. */
export const ageChosen = createAction<{ key: string; days: number }>('suggestions/ageChosen');
