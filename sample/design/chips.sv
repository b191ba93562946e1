// An SPI converter in mode 0. It answers every command with the current's top eight useful bits.
module adc_model (input sclk, cs_n, input [15:0] current, output miso);
  logic [7:0] held = 0;
  logic [2:0] sent = 0;
  always @(negedge cs_n) held <= current[9:2];
  always @(negedge sclk) sent <= sent + 1;
  assign miso = !cs_n && held[7 - sent];
endmodule

// An I2C converter that acknowledges its address and one byte.
module dac_model (input scl, sda, output pull);
  logic [4:0] pulses = 0;
  always @(negedge scl) pulses <= pulses == 18 ? 0 : pulses + 1;
  assign pull = pulses == 9 || pulses == 18;
endmodule
