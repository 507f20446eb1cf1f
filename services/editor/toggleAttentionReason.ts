export { toggleAttentionReason } from '../drops/attentionReasons';
