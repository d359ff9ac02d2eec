import { defineMessages } from '../defineMessages';

export const place = defineMessages({ en: {}, fi: {}, sv: {} });
