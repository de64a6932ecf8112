export { ItemDetailScreen } from '../item/ItemDetailScreen';
