/** Local notifications. Nothing passes through a push service. */
export interface Notifier {
  /** A tap on it opens the collection `collectionId`. */
  notify(title: string, body: string, collectionId?: string): Promise<void>;
}

export interface NotificationCentre extends Notifier {
  isAllowed(): Promise<boolean>;
  askPermission(): Promise<boolean>;
  /** A page cannot open its browser's settings. */
  openSettings?: () => void;
  /** Reports each tap once, including the one that launched the app. */
  onOpen(listener: (collectionId: string) => void): () => void;
}
