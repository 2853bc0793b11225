const share = (url: string) =>
  navigator.share({ url }).catch((error: Error) => {
    // Closing the sheet is no failure.
    if (error.name !== 'AbortError') throw error;
  });

export const shareLink = 'share' in navigator ? share : null;
