/** `GET /staff/messages/audience?audienceCity=` */
export interface Audience {
  recipients: number;
}
