// Calls the engine through wv.h, as Swift does. Reads lines of "<request in hex> [file]" and writes replies in hex.
#include <fcntl.h>
#include <stdio.h>
#include <string.h>
#include <unistd.h>

#include "wv.h"

int main(void) {
  char line[8192];
  uint8_t request[sizeof line / 2];
  while (fgets(line, sizeof line, stdin)) {
    const char *hex = strtok(line, " \n");
    const char *path = strtok(NULL, "\n");
    size_t length = strlen(hex) / 2, reply_length;
    for (size_t i = 0; i < length; i++) sscanf(hex + 2 * i, "%2hhx", request + i);

    int fd = path ? open(path, O_RDONLY) : -1;
    uint8_t *reply = wv_call(request, length, fd, &reply_length);
    if (path && close(fd) != 0) return 1;

    for (size_t i = 0; i < reply_length; i++) printf("%02x", reply[i]);
    wv_free(reply, reply_length);
    puts("");
    fflush(stdout);
  }
}
