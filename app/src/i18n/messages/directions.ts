import { defineMessages } from '../defineMessages';

export const directions = defineMessages({ en: {}, fi: {}, sv: {} });
