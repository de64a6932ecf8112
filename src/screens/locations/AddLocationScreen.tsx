export const AddLocationScreen = () => null;
