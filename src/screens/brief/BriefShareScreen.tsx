export const BriefShareScreen = () => null;
