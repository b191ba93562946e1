// The peripherals' registers, behind four wait states. Any other address is an error.
//   10 the latest reading    20 the DAC's value    30 two characters to send    40 to 4c four trim words
module regs (
  input pclk, presetn, psel, penable, pwrite, input [7:0] paddr, input [31:0] pwdata,
  output [31:0] prdata, output pready, pslverr,
  input [7:0] reading,
  output logic [7:0] drive, output logic [15:0] message,
  // Each toggles to start its port.
  output logic drive_request, message_request
);
  logic [2:0] waited;
  logic [3:0][7:0] trim;
  wire is_trim = paddr[7:4] == 4;

  assign pready = waited == 4;
  assign pslverr = pready && !(is_trim || paddr inside {'h10, 'h20, 'h30});
  assign prdata = pready && !pwrite ? 32'(reading) : 0;

  always_ff @(posedge pclk)
    if (!presetn) {waited, drive_request, message_request} <= 0;
    else if (psel && penable) begin
      waited <= pready ? 0 : waited + 1;
      if (pready && pwrite) begin
        if (paddr == 'h20) {drive, drive_request} <= {pwdata[7:0], !drive_request};
        if (paddr == 'h30) {message, message_request} <= {pwdata[15:0], !message_request};
        if (is_trim) trim[paddr[3:2]] <= pwdata[7:0];
      end
    end
endmodule
