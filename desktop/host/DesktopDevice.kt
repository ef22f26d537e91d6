package app.storagecleaner.desktop

import app.storagecleaner.engine.Access
import app.storagecleaner.engine.Device
import app.storagecleaner.engine.DialogAnswer
import app.storagecleaner.engine.InstallerFacts
import app.storagecleaner.engine.InstallerVersions
import app.storagecleaner.engine.MediaAccess
import app.storagecleaner.engine.Volume
import java.io.File
import java.io.IOException
import java.net.URI
import java.nio.file.FileSystemException
import java.nio.file.FileVisitResult
import java.nio.file.Files
import java.nio.file.Path
import java.nio.file.Paths
import java.nio.file.SimpleFileVisitor
import java.nio.file.attribute.BasicFileAttributes
import java.nio.file.attribute.FileTime
import java.util.stream.Collectors
import javax.imageio.stream.FileImageInputStream
import javax.imageio.stream.MemoryCacheImageInputStream

/** Folders of a computer in the role of a phone's volumes. Permissions and the delete dialog are simulated. */
class DesktopDevice(private val roots: List<Path>, private val confirmDeletion: (count: Int) -> DialogAnswer) : Device {
    @Volatile var granted = Access(allFiles = false, media = MediaAccess.DENIED, photoLocations = false)

    @Volatile var mediaExtensions = emptySet<String>()

    @Volatile var isInForeground = true

    /** Below internal storage. */
    @Volatile var favouritePaths = emptyList<String>()

    override fun access() = granted

    override fun volumes() = roots.filter { Files.isDirectory(it) }.map { Volume(it, null, it == roots[0]) }

    override fun listMedia(accept: (String) -> Boolean) {
        val real = volumes().map { it.root.toRealPath() }.distinct()

        // Android indexes nothing that is hidden, and no folder that holds .nomedia.
        fun isHidden(path: Path) = path !in real && path.fileName.toString().startsWith(".")
        val visitor = object : SimpleFileVisitor<Path>() {
            override fun preVisitDirectory(folder: Path, attributes: BasicFileAttributes): FileVisitResult {
                val isSkipped = isHidden(folder) || Files.exists(folder.resolve(".nomedia"))
                return if (isSkipped) FileVisitResult.SKIP_SUBTREE else FileVisitResult.CONTINUE
            }

            override fun visitFile(file: Path, attributes: BasicFileAttributes): FileVisitResult {
                val isMedia = !isHidden(file) && file.toString().substringAfterLast('.').lowercase() in mediaExtensions
                return if (!isMedia || accept(file.toString())) FileVisitResult.CONTINUE else FileVisitResult.TERMINATE
            }

            override fun visitFileFailed(file: Path, error: IOException) = FileVisitResult.CONTINUE
        }
        // An index has each file once, however its roots overlap.
        for (root in real) if (real.none { it != root && root.startsWith(it) }) Files.walkFileTree(root, visitor)
    }

    override fun favourites() = favouritePaths.mapNotNull {
        runCatching { roots[0].resolve(it).toRealPath() }.getOrNull()
    }.toSet()

    override fun decodePicture(file: Path, atLeastPixels: Int, needsColours: Boolean) =
        decode(FileImageInputStream(file.toFile()), atLeastPixels, needsColours)

    override fun decodePicture(bytes: ByteArray, atLeastPixels: Int) =
        decode(MemoryCacheImageInputStream(bytes.inputStream()), atLeastPixels, needsColours = true)

    /** The lengths of all files on a volume, for a simulated phone's used space. */
    fun fileBytes(root: Path): Long {
        var total = 0L
        val visitor = object : SimpleFileVisitor<Path>() {
            override fun visitFile(file: Path, attributes: BasicFileAttributes) =
                FileVisitResult.CONTINUE.also { total += attributes.size() }

            override fun visitFileFailed(file: Path, error: IOException) = FileVisitResult.CONTINUE
        }
        Files.walkFileTree(roots.first { it == root }, visitor)
        return total
    }

    override fun mediaAddress(file: Path) = file.toUri().toString()

    override fun awaitForeground(timeoutMs: Long): Boolean {
        if (!isInForeground) Thread.sleep(timeoutMs)
        return isInForeground
    }

    override fun askToDelete(addresses: List<String>): DialogAnswer {
        val answer = confirmDeletion(addresses.size)
        if (answer != DialogAnswer.ALLOWED) return answer
        // As on a phone, the answer says nothing about single files: the engine looks for itself.
        for (address in addresses) runCatching { Files.delete(Paths.get(URI(address))) }
        return DialogAnswer.ALLOWED
    }

    /** Java cannot ask for a file's blocks. GNU's `stat` can, and it prints nothing for a file that is gone. */
    override fun roomOf(files: List<Path>): List<Long?> = files.chunked(500).parallelStream().map { some ->
        val blocks = runCatching {
            val stat = ProcessBuilder(listOf("stat", "--printf", "%b %n\\0", "--") + some.map(Path::toString))
            val output = stat.redirectError(File("/dev/null")).start().inputStream.use { it.reader().readText() }
            output.split('\u0000').associate { it.substringAfter(' ') to it.substringBefore(' ').toLongOrNull() }
        }.getOrDefault(emptyMap())
        some.map { blocks[it.toString()]?.times(512) }
    }.collect(Collectors.toList()).flatten()

    /** `card.dates` makes the card one on which dates are `refused` or `ignored`. */
    override fun setDate(file: Path, date: FileTime) {
        when (System.getProperty("card.dates")?.takeIf { file.startsWith(roots[1]) }) {
            "refused" -> throw FileSystemException(file.toString(), null, "Operation not permitted")
            "ignored" -> Unit
            else -> super.setDate(file, date)
        }
    }

    override fun cacheFolder(): Path? = System.getProperty("state")?.let { Paths.get(it) }

    /** A computer has no media index. The file that `media.log` names stands in for one, with a line per path. */
    override fun reportChanged(paths: List<Path>) {
        System.getProperty("media.log")?.let { File(it).appendText(paths.joinToString("\n", postfix = "\n")) }
    }

    /** Nor has it installed apps. */
    override fun readInstaller(file: Path): InstallerVersions? = null

    override fun inspectInstaller(file: Path): InstallerFacts? = null
}
