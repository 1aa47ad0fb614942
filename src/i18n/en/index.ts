import { appText } from './app';
import { historyText } from './history';
import { moveText } from './move';
import { placeText } from './place';
import { plantText } from './plant';
import { settingsText } from './settings';
import { weatherText } from './weather';

export const en = {
  ...appText,
  ...historyText,
  ...moveText,
  ...placeText,
  ...plantText,
  ...settingsText,
  ...weatherText,
};
