// Replaces Expo's bridge in tests: reads one JSON call per line, runs it on a thread pool, and
// prints one JSON response per line. A byte array is encoded as { "base64": "…" }.

import app.pleat.loopback.jvm.LoopbackSockets
import app.pleat.smb.jvm.ShareException
import app.pleat.smb.jvm.SmbClients
import com.google.gson.GsonBuilder
import com.google.gson.JsonDeserializer
import com.google.gson.JsonElement
import com.google.gson.JsonSerializer
import java.lang.reflect.InvocationTargetException
import java.util.Base64
import java.util.concurrent.Executors
import kotlin.system.exitProcess

private class Call(val id: Int, val module: String, val method: String, val args: List<JsonElement>)

private val modules = mapOf("smb" to SmbClients(), "loopback" to LoopbackSockets())

private val bytesSerializer = JsonSerializer<ByteArray> { bytes, _, context ->
  context.serialize(mapOf("base64" to Base64.getEncoder().encodeToString(bytes)))
}
private val bytesDeserializer = JsonDeserializer { json, _, _ ->
  Base64.getDecoder().decode(json.asJsonObject["base64"].asString)
}
private val gson = GsonBuilder()
  .registerTypeAdapter(ByteArray::class.java, bytesSerializer)
  .registerTypeAdapter(ByteArray::class.java, bytesDeserializer)
  .create()

private fun invokeMethod(call: Call): Any? {
  val module = modules.getValue(call.module)
  val method = module.javaClass.methods.single { it.name == call.method }
  val args = call.args.zip(method.parameterTypes) { json, type -> gson.fromJson(json, type) }
  return method.invoke(module, *args.toTypedArray())
}

private fun handleCall(call: Call): Map<String, Any?> = try {
  mapOf("id" to call.id, "result" to invokeMethod(call))
} catch (exception: Exception) {
  val error = if (exception is InvocationTargetException) exception.targetException else exception
  val code = (error as? ShareException)?.code ?: "ERR_UNEXPECTED"
  mapOf("id" to call.id, "error" to mapOf("code" to code, "message" to error.toString()))
}

fun main() {
  val executor = Executors.newCachedThreadPool()
  System.`in`.bufferedReader().forEachLine { line ->
    executor.execute {
      val response = gson.toJson(handleCall(gson.fromJson(line, Call::class.java)))
      System.out.write("$response\n".toByteArray())
    }
  }
  exitProcess(0)
}
