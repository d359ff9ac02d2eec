import { FiltersScreen } from '../Filters/FiltersScreen';

export const mapScreens = { Filters: FiltersScreen };
