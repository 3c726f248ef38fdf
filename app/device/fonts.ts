/** Whether text can be drawn. A phone build has its fonts built in. */
export const useAppFonts = (): boolean => true;
