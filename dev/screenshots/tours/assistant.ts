import { createRoleTour } from '../createRoleTour';

export const tour = createRoleTour('assistant', 'Amara Okafor', 'Do I need to come fasting?');
