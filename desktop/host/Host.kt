package app.storagecleaner.desktop

import app.storagecleaner.engine.Access
import app.storagecleaner.engine.DialogAnswer
import app.storagecleaner.engine.Engine
import app.storagecleaner.engine.Limits
import app.storagecleaner.engine.MediaAccess
import app.storagecleaner.engine.disk.takeOverCacheFiles
import app.storagecleaner.engine.dispatch
import app.storagecleaner.engine.toJson
import java.io.FileDescriptor
import java.io.FileOutputStream
import java.net.URLDecoder
import java.nio.file.Path
import java.nio.file.Paths
import java.util.concurrent.Executors
import java.util.concurrent.LinkedBlockingQueue
import kotlin.system.exitProcess

/**
 * Serves the engine on standard input and output, one message per line, with tabs between the fields.
 *
 * In: a call's number, its method and its URL-encoded arguments.
 * Out: the number, `ok` or `error`, and JSON; or `0`, `ask` and a file count for the simulated delete dialog.
 */
class Host(roots: List<Path>, limits: Limits) {
    private val output = FileOutputStream(FileDescriptor.out)
    private val answers = LinkedBlockingQueue<DialogAnswer>()
    private val device = DesktopDevice(roots) { count ->
        send("0", "ask", count.toString())
        answers.take()
    }
    private val engine = Engine(device, limits)

    fun serve() {
        val workers = Executors.newCachedThreadPool()
        System.`in`.bufferedReader().forEachLine { line ->
            val fields = line.split('\t')
            // A change of the simulated phone must apply to every call behind it.
            if (fields.getOrNull(1) in
                setOf("setAccess", "setFavourites")
            ) {
                answer(fields)
            } else {
                workers.execute { answer(fields) }
            }
        }
    }

    private fun answer(fields: List<String>) {
        try {
            val result = call(fields[1], fields.drop(2).map { URLDecoder.decode(it, "UTF-8") })
            send(fields[0], "ok", result as? String ?: "null")
        } catch (error: Throwable) {
            send(fields[0], "error", toJson(error.message ?: error.toString()))
        }
    }

    private fun call(method: String, args: List<String>): Any = when (method) {
        "pathOf" -> toJson(engine.fileToShare(args[0], args[1].toInt())?.path)
        "readFileBytes" -> toJson(device.fileBytes(Paths.get(args[0])))
        "dropIndex" -> engine.dropIndex()
        "setAccess" -> setAccess(args)
        "setFavourites" -> device.run { favouritePaths = args }
        "setForeground" -> device.run { isInForeground = args[0].toBoolean() }
        "answer" -> answers.put(DialogAnswer.valueOf(args[0].uppercase()))
        else -> engine.dispatch(method, args)
    }

    private fun setAccess(args: List<String>) {
        device.granted = Access(args[0].toBoolean(), MediaAccess.valueOf(args[1].uppercase()), args[2].toBoolean())
        device.mediaExtensions = args[3].split(' ').toSet()
    }

    private fun send(number: String, status: String, json: String) {
        val line = "$number\t$status\t$json\n".toByteArray()
        synchronized(output) { output.write(line) }
    }
}

/**
 * The arguments are the volumes' folders. System properties such as `limit.files` lower the limits, and
 * `state` names the folder in which comparisons are remembered. `state.former` stands for Android's cache folder.
 */
fun main(args: Array<String>) {
    System.setProperty("java.awt.headless", "true")
    System.getProperty("state.former")?.let {
        takeOverCacheFiles(Paths.get(it), Paths.get(System.getProperty("state")))
    }
    val standard = Limits()
    val limits = Limits(
        files = Integer.getInteger("limit.files", standard.files),
        folders = Integer.getInteger("limit.folders", standard.folders),
        nameBytes = Integer.getInteger("limit.nameBytes", standard.nameBytes),
        requestMs = Integer.getInteger("limit.requestMs", standard.requestMs),
    )
    Host(args.map { Paths.get(it) }, limits).serve()
    exitProcess(0)
}
