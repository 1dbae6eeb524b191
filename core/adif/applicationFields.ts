/** The names of the application-defined fields in an export of the log. */
export const APP_FIELDS = {
  id: 'APP_ZEROBEAT_ID',
  updatedAt: 'APP_ZEROBEAT_UPDATED_AT',
  activationId: 'APP_ZEROBEAT_ACTIVATION',
  /** `Y` if the user turned Confirmed off although a QSL field confirms it. */
  isUnconfirmed: 'APP_ZEROBEAT_UNCONFIRMED',
  /** `Y` if `RST_SENT` and `RST_RCVD` are as on the other station's card. */
  isReceivedCard: 'APP_ZEROBEAT_RECEIVED_CARD',
} as const;
