export const SENDER_REFUSALS = {
  microphone_interrupted: [409, "The broadcaster's microphone was interrupted"],
};
