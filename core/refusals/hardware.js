export const HARDWARE_REFUSALS = {
  no_transmitter: [409, 'This hub has no transmitter'],
  no_relays: [409, 'This hub has no relay board'],
  output_lost: [409, "The hub's sound device is not working"],
  radio_no_answer: [409, 'The radio does not answer'],
  radio_did_not_key: [409, 'The transmitter did not switch on'],
  radio_wrong_frequency: [409, 'The radio is not on the licensed frequency'],
  radio_dropped: [409, 'The transmitter switched off by itself'],
  guard_failed: [409, 'The hub had a fault, and switched the transmitter off to be safe'],
  relay_no_answer: [409, 'The relay board does not answer'],
  relay_did_not_switch: [409, 'The relay did not switch'],
  no_such_channel: [409, 'The relay board has no such channel'],
};
