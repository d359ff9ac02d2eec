import { defineMessages } from '../defineMessages';

export const content = defineMessages({ en: {}, fi: {}, sv: {} });
