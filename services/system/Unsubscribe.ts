/** Removes the listener or cancels the timer whose registration returned it. */
export type Unsubscribe = () => void;
