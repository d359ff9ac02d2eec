import { defineMessages } from '../defineMessages';

export const offline = defineMessages({ en: {}, fi: {}, sv: {} });
