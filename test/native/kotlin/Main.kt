import app.meniscus.lockscreen.core.LockScreenContent
import app.meniscus.lockscreen.core.LockScreenStore
import app.meniscus.lockscreen.core.gson
import com.google.gson.JsonElement
import com.google.gson.JsonParser
import java.io.File
import kotlin.io.path.createTempDirectory

class Move(
    val offset: Int,
    val eventId: String,
    val now: Long,
    val expectedReply: String,
)

class ContentRead(
    val now: Long,
    val expected: LockScreenContent?,
)

class Operation(
    val publish: JsonElement?,
    val move: Move?,
    val readContent: ContentRead?,
    val expectedEvents: JsonElement?,
    val acknowledge: Set<String>?,
    val overwriteFiles: String?,
    val restart: Boolean,
)

class Scenario(
    val name: String,
    val operations: List<Operation>,
)

class Fixtures(
    val initialSnapshot: JsonElement,
    val scenarios: List<Scenario>,
)

fun runScenario(
    scenario: Scenario,
    initialSnapshot: JsonElement,
) {
    fun assertEqual(
        actual: Any?,
        expected: Any?,
    ) = check(actual == expected) { "${scenario.name}\nexpected: $expected\nactual: $actual" }

    val directory = createTempDirectory().toFile()
    var store = LockScreenStore(directory)
    assertEqual(store.moveStep(1, "e0", 0), "No protocol running")
    store.applySnapshot(initialSnapshot.toString())

    for (operation in scenario.operations) {
        with(operation) {
            when {
                publish != null -> store.applySnapshot(publish.toString())
                move != null -> assertEqual(store.moveStep(move.offset, move.eventId, move.now), move.expectedReply)
                readContent != null -> assertEqual(store.getContent(readContent.now), readContent.expected)
                expectedEvents != null -> assertEqual(JsonParser.parseString(store.getPendingEventsJson()), expectedEvents)
                acknowledge != null -> store.acknowledgeEvents(acknowledge)
                overwriteFiles != null -> directory.listFiles()!!.forEach { it.writeText(overwriteFiles) }
                restart -> store = LockScreenStore(directory)
                else -> error("Unknown operation in scenario \"${scenario.name}\"")
            }
        }
    }
    directory.deleteRecursively()
}

fun main(arguments: Array<String>) {
    val fixtures = gson.fromJson(File(arguments[0]).readText(), Fixtures::class.java)
    fixtures.scenarios.forEach { runScenario(it, fixtures.initialSnapshot) }
    println("Kotlin: ${fixtures.scenarios.size} scenarios passed")
}
