/** Returns the cause that an HTTP status names, if the reader can act on it. */
export const classifyHttpStatus = (
  httpStatus: number | null,
): 'forbidden' | 'notFound' | null => {
  switch (httpStatus) {
    case 401:
    case 403:
    case 451:
      return 'forbidden';
    case 404:
    case 410:
      return 'notFound';
    default:
      return null;
  }
};
