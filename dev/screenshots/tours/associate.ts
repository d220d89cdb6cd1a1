import { createRoleTour } from '../createRoleTour';

export const tour = createRoleTour('associate', 'Giulia Romano', 'Lunches are easy now.');
