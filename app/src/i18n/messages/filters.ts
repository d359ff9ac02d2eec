import { defineMessages } from '../defineMessages';

export const filters = defineMessages({ en: {}, fi: {}, sv: {} });
