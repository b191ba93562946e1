// Calls the engine through the app's NativeEngine. Reads lines of "<request in hex> [file]" and writes replies in hex.
import expo.modules.traceengine.NativeEngine
import java.io.FileDescriptor
import java.io.FileInputStream
import java.util.HexFormat

// Unlike Android, a desktop JVM keeps a descriptor's number private.
private val number = FileDescriptor::class.java.getDeclaredField("fd").apply { isAccessible = true }

fun main() = generateSequence(::readlnOrNull).forEach { line ->
  val (hex, path) = line.split(" ", limit = 2)
  val request = HexFormat.of().parseHex(hex)
  val reply =
    if (path.isEmpty()) NativeEngine.call(request, NativeEngine.NO_FILE)
    else FileInputStream(path).use { NativeEngine.call(request, number.getInt(it.fd)) }
  println(HexFormat.of().formatHex(reply))
}
